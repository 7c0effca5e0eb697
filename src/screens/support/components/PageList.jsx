import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

const DEFAULT_BADGE = { icon: faFileLines, accent: 'amber' };
const BADGES_BY_PAGE_ID = {
  about: { icon: faSeedling, accent: 'green' },
  publisher: { icon: faUserGroup, accent: 'violet' },
  activities: { icon: faBookOpen, accent: 'coral' },
  privacy: { icon: faLock, accent: 'blue' },
};

export function PageList({ pages, onPressPage }) {
  return (
    <ListGroup>
      {pages.map(({ id, title }) => (
        <ListRow
          key={id}
          label={title}
          leading={<IconBadge size={34} {...(BADGES_BY_PAGE_ID[id] ?? DEFAULT_BADGE)} />}
          onPress={() => onPressPage(id)}
        />
      ))}
    </ListGroup>
  );
}
