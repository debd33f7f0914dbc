import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {colors, radius, space} from '../../config/theme';
import Awaiting from './Awaiting';
import Reply from './Reply';

/** A learner's message, then its reply or what became of it. */
const Turn = ({asked, reply}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.turn}>
      <View style={styles.asked}>
        {asked.skill && (
          <Text variant="small" tone="onNavy">
            {t(`assistant.skills.${asked.skill}`)}
          </Text>
        )}
        <Text paragraph selectable tone="onNavy">
          {asked.text}
        </Text>
      </View>
      {reply ? (
        <Reply asked={asked} reply={reply} />
      ) : (
        <Awaiting asked={asked} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  turn: {gap: space.sm},
  asked: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderBottomEndRadius: 0,
    backgroundColor: colors.navy,
  },
});

export default memo(Turn);
