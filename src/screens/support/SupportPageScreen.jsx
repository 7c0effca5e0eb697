import { useTranslation } from 'react-i18next';
import { ArticleBody } from '../../components/ArticleBody';
import { ArticleTitle } from '../../components/ArticleTitle';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useApp } from '../../context/AppContext';
import { PageList } from './components/PageList';

export function SupportPageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { pages } = useApp().content.support;
  const page = pages.find(({ id }) => id === route.params.pageId);
  const otherPages = pages.filter(({ id }) => id !== page.id);

  return (
    <Screen title={t('support.title')}>
      <ArticleTitle title={page.title} />
      <ArticleBody body={page.body} />
      {otherPages.length > 0 && (
        <>
          <SectionHeading title={t('support.otherPages')} variant="subtle" className="mt-4" />
          <PageList
            pages={otherPages}
            onPressPage={pageId => navigation.replace('SupportPage', { pageId })}
          />
        </>
      )}
    </Screen>
  );
}
