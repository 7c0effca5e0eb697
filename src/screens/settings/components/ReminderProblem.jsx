import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const APPEARANCES = {
  permissionDenied: { icon: faBellSlash, color: 'foreground', className: 'bg-surface-warm' },
  schedulingFailed: {
    icon: faTriangleExclamation,
    color: 'error',
    className: 'bg-error-container',
  },
};

/** `problem` is a key of APPEARANCES. */
export function ReminderProblem({ problem, onAction }) {
  const { t } = useTranslation();
  const { icon, color, className } = APPEARANCES[problem];
  const title = t(`reminders.${problem}.title`);
  const message = t(`reminders.${problem}.message`);

  useAnnouncement(`${title}. ${message}`);

  return (
    <View className={`gap-3 p-4 ${className}`}>
      <View accessible role="alert" className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Icon icon={icon} size={19} color={color} />
          <AppText variant="title" color={color} className="flex-1">
            {title}
          </AppText>
        </View>
        <AppText variant="secondary" color="foreground-secondary" className="pl-[31px]">
          {message}
        </AppText>
      </View>
      <Button label={t(`reminders.${problem}.action`)} onPress={onAction} />
    </View>
  );
}
