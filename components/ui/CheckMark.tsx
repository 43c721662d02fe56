import { Icon } from './Icon';

/** The indicator of a checkbox or radio control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      color={isChecked ? 'accent' : 'controlBorder'}
      size={28}
    />
  );
}
