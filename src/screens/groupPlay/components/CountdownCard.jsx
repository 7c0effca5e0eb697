import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useApp } from '../../../context/AppContext';
import {
  COUNTDOWN_MINUTES,
  createCountdown,
  formatRemainingTime,
  MINUTE_MS,
  pauseCountdown,
  startCountdown,
} from '../../../domain/countdown';
import { useLayout } from '../../../hooks/useLayout';
import { useCountdown } from '../useCountdown';

const DIGIT_STYLE = { fontVariant: ['tabular-nums'] };
const WIDE_DIGIT_STYLE = { ...DIGIT_STYLE, fontSize: 72, lineHeight: 78 };

function CountdownControls({ countdown, status, onChange }) {
  const { t } = useTranslation();
  const { minuteCount } = countdown;
  const isRunning = status === 'running';
  const toggleCountdown = isRunning ? pauseCountdown : startCountdown;

  return (
    <View className="flex-row items-center gap-2">
      {status === 'ready' ? (
        <>
          <IconButton
            label={t('groupPlay.timer.shorten')}
            icon={faMinus}
            variant="raised"
            size={16}
            disabled={minuteCount === COUNTDOWN_MINUTES.min}
            onPress={() => onChange(createCountdown(minuteCount - 1))}
          />
          <IconButton
            label={t('groupPlay.timer.lengthen')}
            icon={faPlus}
            variant="raised"
            size={16}
            disabled={minuteCount === COUNTDOWN_MINUTES.max}
            onPress={() => onChange(createCountdown(minuteCount + 1))}
          />
        </>
      ) : (
        <IconButton
          label={t('groupPlay.timer.reset')}
          icon={faRotateLeft}
          variant="raised"
          size={16}
          onPress={() => onChange(createCountdown(minuteCount))}
        />
      )}
      {status !== 'finished' && (
        <AppPressable
          aria-label={isRunning ? t('groupPlay.timer.pause') : t('groupPlay.timer.start')}
          className="h-11 w-11 items-center justify-center rounded-full bg-primary"
          onPress={() => onChange(toggleCountdown(countdown, Date.now()))}
        >
          <Icon icon={isRunning ? faPause : faPlay} size={16} color="on-primary" />
        </AppPressable>
      )}
    </View>
  );
}

/** Holds the ticking state, so the rest of the screen does not render each second. */
export function CountdownCard({ countdown, onChange }) {
  const { t } = useTranslation();
  const { services } = useApp();
  const { isWide } = useLayout();
  const { status, remainingMs } = useCountdown(countdown, () => {
    services.haptics.trigger('warning');
    AccessibilityInfo.announceForAccessibility(t('groupPlay.timer.finished'));
  });
  const isFinished = status === 'finished';
  const remainingPercent = (100 * remainingMs) / (countdown.minuteCount * MINUTE_MS);

  return (
    <Card
      variant="large"
      className={`items-center gap-x-2 px-4 py-3 ${
        isWide ? 'w-[263px] flex-col justify-center' : 'flex-row flex-wrap justify-between'
      }`}
    >
      <View className="absolute inset-0 overflow-hidden rounded-large">
        <View
          className={`h-full ${isFinished ? 'bg-error-container' : 'bg-primary-container'}`}
          style={{ width: `${isFinished ? 100 : remainingPercent}%` }}
        />
      </View>
      <View accessible role="timer" className={isWide ? 'items-center' : 'items-start'}>
        <AppText
          variant={isWide ? 'heading' : 'caption'}
          weight="bold"
          color={isFinished ? 'error' : 'primary'}
          maxFontSizeMultiplier={1.4}
        >
          {t(`groupPlay.timer.${status}`)}
        </AppText>
        <AppText
          variant="display"
          color={isFinished ? 'error' : 'foreground'}
          allowFontScaling={!isWide}
          style={isWide ? WIDE_DIGIT_STYLE : DIGIT_STYLE}
        >
          {formatRemainingTime(remainingMs)}
        </AppText>
      </View>
      <CountdownControls countdown={countdown} status={status} onChange={onChange} />
    </Card>
  );
}
