import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CompletionMessageField } from './CompletionMessageField';
import { HunterSheet } from './HunterSheet';
import { useEditHunt } from '../../hooks/useEditHunt';
import { setHuntOptions, type HuntOptions } from '../../lib/huntEdits';
import { countHunterEggs } from '../../lib/hunters';
import { MAX_HUNTER_COUNT } from '../../lib/limits';
import { formatCount } from '../../lib/text';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { AppText } from '../ui/AppText';
import { EggImage } from '../ui/EggImage';
import { Header } from '../ui/Header';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

export function HuntOptionsScreen({ hunt }: HuntScreenProps) {
  const editHunt = useEditHunt(hunt.id);
  const [editedHunterIndex, setEditedHunterIndex] = useState<number | null>(null);
  const { hunters } = hunt;
  const saveOptions = (options: Partial<HuntOptions>) =>
    editHunt((current) => setHuntOptions(current, options));

  function openHunterSheet(hunterIndex: number) {
    Keyboard.dismiss();
    setEditedHunterIndex(hunterIndex);
  }

  const hunterSheet = editedHunterIndex !== null && (
    <HunterSheet
      hunters={hunters}
      hunterIndex={editedHunterIndex}
      onSave={(editedHunters) => {
        saveOptions({ hunters: editedHunters });
        setEditedHunterIndex(null);
      }}
      onClose={() => setEditedHunterIndex(null)}
    />
  );

  return (
    <Screen header={<Header />} overlay={hunterSheet}>
      <ScreenScrollView>
        <ScreenTitle title="Hunters and hints" subtitle="All optional, and saved as you go." />
        <Section label="Take turns">
          <RowGroup>
            {hunters.map((hunter, index) => (
              <Row
                key={hunter.color}
                title={hunter.name}
                subtitle={formatCount(countHunterEggs(hunt, hunter), 'egg')}
                leading={<EggImage color={hunter.color} height={44} />}
                onPress={() => openHunterSheet(index)}
              />
            ))}
            {hunters.length < MAX_HUNTER_COUNT && (
              <Row
                title="Add a hunter"
                titleColor="accent"
                leading={<IconTile icon="add" tone="accent" />}
                trailing={null}
                onPress={() => openHunterSheet(hunters.length)}
              />
            )}
          </RowGroup>
          <AppText variant="caption" color="textSecondary">
            Up to {MAX_HUNTER_COUNT} hunters share the eggs evenly, and Play says whose turn it is.
          </AppText>
        </Section>
        <Section label="For little ones">
          <RowGroup>
            <SwitchRow
              title="Picture hints"
              subtitle="“Show hint” adds a picture of the spot"
              leading={<IconTile icon="image" tone="customClue" />}
              isOn={hunt.pictureHints}
              onChange={(pictureHints) => saveOptions({ pictureHints })}
            />
          </RowGroup>
          <AppText variant="caption" color="textSecondary">
            “Read to me” appears in Play when this phone has an offline English voice.
          </AppText>
        </Section>
        <CompletionMessageField message={hunt.completionMessage} onSave={saveOptions} />
      </ScreenScrollView>
    </Screen>
  );
}
