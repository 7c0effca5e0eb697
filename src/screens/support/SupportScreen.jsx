import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SectionHeading } from '../../components/SectionHeading';
import { useApp } from '../../context/AppContext';
import { useLayout } from '../../hooks/useLayout';
import { ContactButton } from './components/ContactButton';
import { FaqItem } from './components/FaqItem';
import { PageList } from './components/PageList';

export function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  const { pages, faq, contactEmail } = useApp().content.support;
  const { isWide } = useLayout();

  return (
    <Screen
      title={t('support.title')}
      width={isWide ? 'wide' : 'text'}
      footer={<ContactButton emailAddress={contactEmail} />}
    >
      <View className={isWide ? 'flex-row gap-8' : 'gap-6'}>
        <View className={isWide ? 'w-2/5 gap-3' : 'gap-3'}>
          <ScreenIntro title={t('support.heading')} subtitle={t('support.subtitle')} />
          <PageList
            pages={pages}
            onPressPage={pageId => navigation.navigate('SupportPage', { pageId })}
          />
        </View>
        <View className={isWide ? 'flex-1 gap-2' : 'gap-2'}>
          {faq.length > 0 && (
            <>
              <SectionHeading title={t('support.faq')} />
              <ListGroup>
                {faq.map(({ id, question, answer }) => (
                  <FaqItem key={id} question={question} answer={answer} />
                ))}
              </ListGroup>
            </>
          )}
          <View className="pt-3">
            <AppText variant="secondary" color="foreground-secondary" className="text-center">
              {t('support.contact.invitation')}
            </AppText>
            <AppText selectable variant="secondary" weight="semibold" className="text-center">
              {contactEmail}
            </AppText>
          </View>
        </View>
      </View>
    </Screen>
  );
}
