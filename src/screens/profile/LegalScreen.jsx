import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Screen, ScreenHeader, ScrollBody, TextTabs } from '../../components';
import { useServices } from '../../services/ServicesContext';

const CLAUSES_BY_DOCUMENT = {
  terms: ['eligibility', 'risk', 'fees', 'futures', 'transfers', 'security', 'conduct'],
  privacy: ['collection', 'purpose', 'access', 'crashReports', 'deletion'],
};

export function LegalScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const [documentName, setDocumentName] = useState('terms');
  const tabOptions = Object.keys(CLAUSES_BY_DOCUMENT).map((value) => ({
    value,
    label: t(`profile.legal.documents.${value}`),
  }));
  return (
    <Screen>
      <ScreenHeader title={t('profile.legal.title')} />
      <TextTabs options={tabOptions} value={documentName} onChange={setDocumentName} />
      <ScrollBody key={documentName} tabIndex={0} contentStyle={styles.content}>
        {CLAUSES_BY_DOCUMENT[documentName].map((clause) => (
          <View key={clause} style={styles.clause}>
            <AppText role="heading" variant="label">
              {t(`profile.legal.clauses.${clause}.title`)}
            </AppText>
            <AppText color="textMuted">{t(`profile.legal.clauses.${clause}.text`)}</AppText>
          </View>
        ))}
        <AppText variant="caption" color="textMuted" align="center">
          {t('profile.legal.version', { version: deviceInfo.getAppVersion() })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, paddingTop: 20 }, clause: { gap: 4 } });
