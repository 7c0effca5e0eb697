import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useState } from 'react';
import { AnimatedView } from '../../../components/AnimatedView';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';

function Answer({ text }) {
  const entranceStyle = useEntranceStyle();
  return (
    <AnimatedView className="px-4 pb-4" style={entranceStyle}>
      <AppText selectable variant="label" weight="regular" color="foreground-secondary">
        {text}
      </AppText>
    </AnimatedView>
  );
}

/** Items expand independently, because collapsing an earlier one would move the pressed item. */
export function FaqItem({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        label={question}
        aria-expanded={isExpanded}
        color={isExpanded ? 'primary' : 'foreground'}
        trailing={
          <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={14} color="primary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Answer text={answer} />}
    </>
  );
}
