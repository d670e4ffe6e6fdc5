import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { layout } from '@/constants/layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MenuGroup, MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** Keeps a card's last line of text clear of the menu button. */
export const MENU_BUTTON_CLEARANCE = { paddingRight: sizes.touchTarget - spacing.card };

export interface CardAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SwipeCardProps {
  title: string;
  /** All are in the card's menu and its screen-reader actions. A swipe reveals the last one and Delete. */
  actions: CardAction[];
  onDelete: () => void;
  onPress: () => void;
  children: ReactNode;
}

export function SwipeCard({
  title,
  actions: otherActions,
  onDelete,
  onPress,
  children,
}: SwipeCardProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSwiped, setIsSwiped] = useState(false);

  const deleteAction: CardAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: onDelete,
  };
  const actions = [...otherActions, deleteAction];

  function runAction(action: CardAction, swipeable?: SwipeableMethods): void {
    swipeable?.close();
    setIsMenuOpen(false);
    action.onPress();
  }

  const renderSwipeActions = (swipeable: SwipeableMethods) => (
    <View style={styles.swipeActions}>
      {isSwiped &&
        actions.slice(-2).map((action) => (
          <Touchable
            key={action.label}
            onPress={() => runAction(action, swipeable)}
            style={[layout.center, styles.swipeAction, action.isDestructive && styles.destructive]}
          >
            <Icon name={action.icon} color="onAccent" />
            <AppText variant="caption" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
              {action.label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <View>
      <ReanimatedSwipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, swipeable) => renderSwipeActions(swipeable)}
      >
        <PressableCard
          onPress={isSwiped ? undefined : onPress}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
        >
          {children}
        </PressableCard>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={t('common.actionsFor', { item: title })}
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        />
      </ReanimatedSwipeable>
      {isMenuOpen && (
        <Sheet title={title} onClose={() => setIsMenuOpen(false)}>
          <MenuGroup>
            {actions.map((action) => (
              <MenuRow key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swipeActions: { flexDirection: 'row', width: 184, gap: spacing.sm, paddingLeft: spacing.sm },
  swipeAction: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  destructive: { backgroundColor: colors.danger },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: 2 },
});
