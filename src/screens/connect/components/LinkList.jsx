import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { useApp } from '../../../context/AppContext';
import { getBadgeNumber } from '../../../domain/mapLayout';
import { sanitizeText } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { describePair } from '../mapText';
import { LinkBadge } from './LinkBadge';

function LinkRow({ link, badgeNumber, onPress }) {
  const { t } = useTranslation();
  const { habitsById } = useApp().content;
  const { hasLargeText } = useLayout();
  const label = sanitizeText(link.label);
  return (
    <AppPressable className="flex-row items-center gap-3 px-4 py-3" onPress={onPress}>
      <LinkBadge number={badgeNumber} scale={hasLargeText ? 1.6 : 1.15} />
      <View className="flex-1 gap-0.5">
        <AppText variant="caption" weight="semibold" color="primary">
          {describePair(link, habitsById)}
        </AppText>
        <AppText variant="label" color={label ? 'foreground' : 'foreground-muted'}>
          {label || t('connect.link.addLabel')}
        </AppText>
      </View>
      <Icon icon={faPen} size={14} color="foreground-muted" />
    </AppPressable>
  );
}

/** Pass `onStartLinking` where the canvas is out of view. */
export function LinkList({ links, layout, onSelectLink, onStartLinking }) {
  const { t } = useTranslation();
  if (links.length === 0) {
    return (
      <EmptyState
        icon={faLink}
        title={t('connect.link.emptyTitle')}
        message={t('connect.link.emptyMessage')}
      >
        {onStartLinking && (
          <Button
            label={t('connect.link.startLinking')}
            variant="secondary"
            onPress={onStartLinking}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <ListGroup>
      {links.map(link => (
        <LinkRow
          key={link.id}
          link={link}
          badgeNumber={getBadgeNumber(layout, link.id)}
          onPress={() => onSelectLink(link.id)}
        />
      ))}
    </ListGroup>
  );
}
