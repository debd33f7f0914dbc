import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Panel, Row, Tag, Text} from '../../components';
import {skillColors} from '../../config/theme';

const TaskReply = ({level, basis, actions: [{payload}]}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exam, skill, part} = payload;
  return (
    <>
      <Text>{t(`assistant.basis.${basis}`, {level})}</Text>
      <Panel inset>
        <Text variant="label">
          {t('assistant.task', {exam: t(`examName.${exam}`), part})}
        </Text>
        <Row>
          <Tag label={t(`exams.skills.${skill}`)} color={skillColors[skill]} />
          <Text variant="small" tone="muted">
            {t('assistant.about', {level: payload.level})}
          </Text>
        </Row>
        <Button
          label={t('assistant.startTask')}
          onPress={() => navigation.navigate('ExamStart', {exam, skill, part})}
        />
      </Panel>
    </>
  );
};

export default TaskReply;
