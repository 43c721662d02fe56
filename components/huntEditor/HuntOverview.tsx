import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { HuntNameField } from './HuntNameField';
import { THEME_FILES } from '../../assets/themeFiles';
import { useEditHunt } from '../../hooks/useEditHunt';
import { useResolvedTheme } from '../../hooks/useStoreState';
import type { Hunt } from '../../lib/hunt';
import { setHuntOptions } from '../../lib/huntEdits';
import { getHuntRoutes } from '../../lib/routes';
import { formatCount, formatList, joinParts } from '../../lib/text';
import { formatTheme } from '../../lib/themes';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { SectionLabel } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Thumbnail } from '../ui/Thumbnail';

function formatOptions({ hunters, pictureHints, completionMessage }: Hunt): string {
  const activeOptions = [
    formatList(hunters.map((hunter) => hunter.name)),
    pictureHints && 'Picture hints',
    completionMessage && 'Final message',
  ];
  return joinParts(activeOptions, ' · ') || 'Take turns, help little ones';
}

/** The name and settings above the egg cards. */
export function HuntOverview({ hunt }: { hunt: Hunt }) {
  const editHunt = useEditHunt(hunt.id);
  const theme = useResolvedTheme(hunt);
  const huntRoutes = getHuntRoutes(hunt.id);
  const eggCount = hunt.eggs.length;

  return (
    <View>
      <HuntNameField hunt={hunt} />
      <RowGroup>
        <Row
          title="Theme"
          subtitle={formatTheme(theme)}
          leading={<Thumbnail source={THEME_FILES[theme.background.thumbnailFile]} size={40} />}
          onPress={() => router.push(huntRoutes.theme)}
        />
        <Row
          title="Hunters and hints"
          subtitle={formatOptions(hunt)}
          leading={<IconTile icon="people" tone="highlight" size={40} />}
          onPress={() => router.push(huntRoutes.options)}
        />
        <SwitchRow
          title="Find eggs in order"
          subtitle={hunt.sequential ? 'Each clue unlocks the next' : 'Hunters can pick any egg'}
          isOn={hunt.sequential}
          onChange={(sequential) => editHunt((current) => setHuntOptions(current, { sequential }))}
        />
      </RowGroup>
      {eggCount > 0 && (
        <SectionLabel
          label={formatCount(eggCount, 'egg') + (eggCount > 1 ? ' · hold to move' : '')}
          accessory={
            <Button
              variant="text"
              label="Hiding list"
              icon="list"
              onPress={() => router.push(huntRoutes.placementChecklist)}
              style={styles.checklistButton}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checklistButton: { gap: spacing.xs, paddingHorizontal: 0 },
});
