import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useOpenWebPage } from '../../../hooks/useOpenWebPage';

export function SourceRow({ source }) {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage({
    offlineMessage: t('ideas.source.offline'),
    failureMessage: t('ideas.source.openFailed'),
  });

  if (!source.url) {
    return <ListRow label={source.name} />;
  }
  return (
    <ListRow
      role="link"
      label={source.name}
      description={t('ideas.source.opensInBrowser')}
      trailing={<Icon icon={faArrowUpRightFromSquare} size={15} color="primary" />}
      onPress={() => openWebPage(source.url)}
    />
  );
}
