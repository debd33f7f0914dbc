import i18n from '../../services/i18n';

export const progressLabel = ({index, cards}) =>
  i18n.t('player.progress', {n: index + 1, total: cards.length});

export const toggleLabel = ({status, index}) => {
  if (status === 'playing' || status === 'finished') {
    return i18n.t(status === 'playing' ? 'player.pause' : 'player.again');
  }
  const isFresh = status === 'ready' && index === 0;
  return i18n.t(isFresh ? 'player.play' : 'player.resume');
};
