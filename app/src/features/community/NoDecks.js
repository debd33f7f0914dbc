import {languageName} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Row} from '../../components';

const NoDecks = ({lang, langs, onPick}) => {
  const {t, i18n} = useTranslation();
  return (
    <EmptyState
      icon="globe"
      title={t('community.none', {
        language: languageName(lang, i18n.language),
      })}
      text={langs.length > 0 && t('community.others')}>
      <Row center>
        {langs.map(code => (
          <Button
            key={code}
            kind="plain"
            label={languageName(code, i18n.language)}
            onPress={() => onPick(code)}
          />
        ))}
      </Row>
    </EmptyState>
  );
};

export default NoDecks;
