import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useOpenPlannerRoute } from '../../hooks/useOpenPlannerRoute';
import { useGateStore } from '../../hooks/useStoreState';
import { routes } from '../../lib/routes';
import { layout, LIMITED_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Picture } from '../ui/Picture';

export function HomeHeader() {
  const requirePasscode = useGateStore((state) => state.requirePasscode);
  const openPlannerRoute = useOpenPlannerRoute();
  return (
    <View style={[layout.content, layout.row, styles.header]}>
      <Picture source={ILLUSTRATIONS.logo} style={styles.logo} />
      <AppText variant="playHeading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={layout.fill}>
        Cottontrail
      </AppText>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => requirePasscode(() => openPlannerRoute(routes.settings))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingVertical: spacing.xs, paddingRight: spacing.xs },
  logo: { width: 32, height: 32, borderRadius: 9 },
});
