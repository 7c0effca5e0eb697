import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SectionHeading } from '../../components/SectionHeading';
import { useApp } from '../../context/AppContext';
import { ContactButton } from './components/ContactButton';
import { FaqItem } from './components/FaqItem';
import { PageList } from './components/PageList';

export function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  const { pages, faq, contactEmail } = useApp().content.support;

  return (
    <Screen title={t('support.title')} footer={<ContactButton emailAddress={contactEmail} />}>
      <ScreenIntro title={t('support.heading')} subtitle={t('support.subtitle')} />
      <PageList
        pages={pages}
        onPressPage={pageId => navigation.navigate('SupportPage', { pageId })}
      />
      {faq.length > 0 && (
        <View className="gap-2 pt-3">
          <SectionHeading title={t('support.faq')} />
          <ListGroup>
            {faq.map(({ id, question, answer }) => (
              <FaqItem key={id} question={question} answer={answer} />
            ))}
          </ListGroup>
        </View>
      )}
      <View className="pt-2">
        <AppText variant="secondary" color="foreground-secondary" className="text-center">
          {t('support.contact.invitation')}
        </AppText>
        <AppText selectable variant="secondary" weight="semibold" className="text-center">
          {contactEmail}
        </AppText>
      </View>
    </Screen>
  );
}
