import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;

/** react-native-web's `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  // Icons opt out through this prop, as they do on a phone.
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function scaleComponent(component: unknown, fontScale: number) {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
}

/** Each resize creates new dimensions. This listener runs first, so the others see the scale. */
function reportFontScale(fontScale: number) {
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** The query parameter `fontScale=<number>` imitates the system text size; 2 is 200%. */
export function installBrowserFontScale(): void {
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale'));
  if (!(fontScale > 0)) return;
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
  reportFontScale(fontScale);
}
