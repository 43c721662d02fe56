import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EggList } from './EggList';
import { goHome } from '../../hooks/navigation';
import { getHuntRoutes } from '../../lib/routes';
import { layout } from '../../theme';
import { HuntMenu } from '../hunt/HuntMenu';
import { PlayHuntButton } from '../hunt/PlayHuntButton';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

export function HuntEditorScreen({ hunt }: HuntScreenProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="More actions"
      onPress={() => {
        Keyboard.dismiss();
        setIsMenuOpen(true);
      }}
    />
  );
  return (
    <Screen
      header={<Header trailing={menuButton} />}
      overlay={
        isMenuOpen && (
          <HuntMenu hunt={hunt} onClose={() => setIsMenuOpen(false)} onDeleted={goHome} />
        )
      }
    >
      <EggList hunt={hunt} />
      <BottomBar>
        <Button
          variant="secondary"
          label="Add egg"
          icon="add"
          onPress={() => router.push(getHuntRoutes(hunt.id).cluePicker)}
          style={layout.fill}
        />
        <PlayHuntButton hunt={hunt} />
      </BottomBar>
    </Screen>
  );
}
