import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, LanguageSelect, Row} from '../../components';

const LanguagePair = ({from, to, onChange}) => {
  const {t} = useTranslation();
  return (
    <Row>
      <View style={styles.side}>
        <LanguageSelect
          hideLabel
          label={t('lookup.from')}
          value={from}
          onChange={code => onChange({from: code, to})}
        />
      </View>
      <Icon name="arrow-right" tone="muted" />
      <View style={styles.side}>
        <LanguageSelect
          hideLabel
          label={t('lookup.to')}
          value={to}
          onChange={code => onChange({from, to: code})}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  side: {flexGrow: 1, maxWidth: '100%'},
});

export default LanguagePair;
