import {LEVELS} from '@exam-prep/core/words';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Row, Text} from '../../components';

const LevelList = ({onPick}) => {
  const {t} = useTranslation();
  const own = t('assistant.myLevel');
  return (
    <>
      <Button label={own} onPress={() => onPick({text: own})} />
      <Text tone="muted">{t('assistant.otherLevel')}</Text>
      <Row>
        {LEVELS.map(level => (
          <Button
            key={level}
            grow
            kind="plain"
            label={level}
            style={styles.level}
            onPress={() => onPick({text: level, level})}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  level: {flexBasis: '30%'},
});

export default LevelList;
