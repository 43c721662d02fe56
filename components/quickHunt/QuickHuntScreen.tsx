import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EggCountStepper } from './EggCountStepper';
import { QuickHuntFilters } from './QuickHuntFilters';
import { LOCATION_IMAGES } from '../../assets/locationImages';
import { goBack, openPremium } from '../../hooks/navigation';
import { useEditHunt } from '../../hooks/useEditHunt';
import { useQuickHuntPlan } from '../../hooks/useQuickHuntPlan';
import { useIsPremium } from '../../hooks/useStoreState';
import { useGridLayout } from '../../hooks/useWindowLayout';
import { generateHunt } from '../../lib/generateHunt';
import type { AgeRange } from '../../lib/library';
import { formatCount } from '../../lib/text';
import { layout, spacing } from '../../theme';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { PremiumBadge } from '../ui/Badge';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { PictureTile } from '../ui/PictureTile';
import { Row, RowGroup } from '../ui/Row';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';

const MIN_TILE_WIDTH = 88;
const PREMIUM_CHOICES = ['Riddles by age', 'Choose the rooms', 'Swap spots'];

export function QuickHuntScreen({ hunt }: HuntScreenProps) {
  const isPremium = useIsPremium();
  const editHunt = useEditHunt(hunt.id);
  const { tileWidth } = useGridLayout(MIN_TILE_WIDTH, spacing.md);
  const [ageRange, setAgeRange] = useState<AgeRange>('5-6');
  const plan = useQuickHuntPlan(isPremium);
  const { locations, canSwap } = plan;

  function addEggs() {
    const riddleAgeRange = isPremium ? ageRange : null;
    if (editHunt((current, context) => generateHunt(current, locations, riddleAgeRange, context))) {
      goBack();
    }
  }

  return (
    <Screen header={<Header exit="close" />}>
      <ScreenScrollView>
        <ScreenTitle
          title="Quick hunt"
          subtitle={`We pick the spots. ${isPremium ? 'Swap' : 'Remove'} any you don’t have.`}
        />
        {isPremium && (
          <QuickHuntFilters
            ageRange={ageRange}
            rooms={plan.rooms}
            onSelectAgeRange={setAgeRange}
            onToggleRoom={plan.toggleRoom}
          />
        )}
        <EggCountStepper
          eggCount={locations.length}
          maxEggCount={plan.maxEggCount}
          onChange={plan.setEggCount}
        />
        {locations.length === 0 && (
          <Notice
            tone="muted"
            icon="information-circle"
            message={plan.maxEggCount === 0 ? 'Choose at least one room.' : 'Add at least one egg.'}
          />
        )}
        <View style={styles.grid}>
          {locations.map((location) => (
            <PictureTile
              key={location.id}
              aria-label={`${canSwap ? 'Swap' : 'Remove'} ${location.name}`}
              source={LOCATION_IMAGES[location.id]}
              name={location.name}
              width={tileWidth}
              marks={[canSwap ? 'swap' : 'remove']}
              onPress={() => plan.rejectLocation(location)}
            />
          ))}
        </View>
        {!isPremium && (
          <RowGroup>
            {PREMIUM_CHOICES.map((title) => (
              <Row key={title} title={title} trailing={<PremiumBadge />} onPress={openPremium} />
            ))}
          </RowGroup>
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={`Add ${formatCount(locations.length, 'egg')}`}
          isDisabled={locations.length === 0}
          onPress={addEggs}
          style={layout.fill}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
