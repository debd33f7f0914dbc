import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {radius} from '../../config/theme';
import {mediaAddress} from '../attempts';
import ExamText from './ExamText';
import {usePaper} from './PaperContext';

/** Its description takes its place if it cannot be shown. */
const Picture = ({picture: {url, description}}) => {
  const {attemptId} = usePaper();
  const [shown, setShown] = useState({aspectRatio: 4 / 3});
  useEffect(() => {
    const load = async () => {
      const uri = await mediaAddress(attemptId, url);
      await new Promise((resolve, reject) =>
        Image.getSize(
          uri,
          (width, height) =>
            resolve(setShown({uri, aspectRatio: width / height})),
          reject,
        ),
      );
    };
    load().catch(() => setShown(null));
  }, [attemptId, url]);

  return shown ? (
    <View style={styles.frame}>
      <Image
        accessible
        role="img"
        aria-label={description}
        resizeMode="contain"
        source={shown.uri ? {uri: shown.uri} : undefined}
        style={[styles.picture, {aspectRatio: shown.aspectRatio}]}
      />
    </View>
  ) : (
    <ExamText text={description} />
  );
};

const styles = StyleSheet.create({
  // On the picture itself, a tablet would apply the ratio before this limit.
  frame: {width: '100%', maxWidth: 520, alignSelf: 'center'},
  picture: {width: '100%', borderRadius: radius.button},
});

export default Picture;
