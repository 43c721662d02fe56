import { StyleSheet } from 'react-native';

import { RiddlePage } from './RiddlePage';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { CLASSIC_RIDDLES } from '../../lib/library';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { Picture } from '../ui/Picture';

export function ClassicScreen({ hunt }: HuntScreenProps) {
  return (
    <RiddlePage
      hunt={hunt}
      riddles={CLASSIC_RIDDLES}
      picture={<Picture source={ILLUSTRATIONS.eggTrio} style={styles.eggs} />}
      category="Free riddles"
      title="Classic"
      description="Hiding spots that every home has."
    />
  );
}

const styles = StyleSheet.create({
  eggs: { width: 105, height: 70 },
});
