import { View } from 'react-native';

import { LOCATION_IMAGES } from '../../assets/locationImages';
import { THEME_FILES } from '../../assets/themeFiles';
import { AGE_RANGES, LOCATIONS, RIDDLES } from '../../lib/library';
import { BACKGROUNDS, TRACKS } from '../../lib/themes';
import { layout } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { RowText } from '../ui/Row';
import { Thumbnail } from '../ui/Thumbnail';

const PICTURE_SIZE = 52;
const SAMPLE_BACKGROUND = BACKGROUNDS.find((background) => background.premium);

export function PremiumBenefits() {
  return (
    <>
      <View style={layout.row}>
        <Thumbnail source={LOCATION_IMAGES.sofa} size={PICTURE_SIZE} />
        <RowText
          title={`${LOCATIONS.length} hiding spots, ${RIDDLES.length} riddles`}
          subtitle={`${AGE_RANGES.length} per spot, for ages 3 to 10+`}
        />
      </View>
      <View style={layout.row}>
        <IconTile icon="camera-outline" tone="customClue" size={PICTURE_SIZE} />
        <RowText title="Unlimited clues of your own" subtitle="Write them or take a photo" />
      </View>
      <View style={layout.row}>
        <Thumbnail
          source={SAMPLE_BACKGROUND && THEME_FILES[SAMPLE_BACKGROUND.thumbnailFile]}
          size={PICTURE_SIZE}
        />
        <RowText
          title="Every background and tune"
          subtitle={`${BACKGROUNDS.length} scenes and ${TRACKS.length} tunes`}
        />
      </View>
    </>
  );
}
