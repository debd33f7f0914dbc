import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Remote, Screen} from '../../components';
import {useSession} from '../../store/session';

let loadedScreens;

/**
 * (name in screens.js) → that screen, whose code is fetched only once a member of staff opens it.
 * Suspense is not used, since it holds its fallback on show for 300 ms.
 */
export const staffScreen = name => {
  const StaffScreen = props => {
    const {t} = useTranslation();
    const isStaff = useSession(state => state.user?.staff);
    const [{screens, error}, setCode] = useState({screens: loadedScreens});
    useEffect(() => {
      if (isStaff && !screens && !error) {
        import('./screens').then(
          loaded => setCode({screens: (loadedScreens = loaded)}),
          () => setCode({error: {code: 'offline'}}),
        );
      }
    }, [isStaff, screens, error]);

    const Loaded = isStaff && screens?.[name];
    return Loaded ? (
      <Loaded {...props} />
    ) : (
      <Screen title={t('editor.title')}>
        {isStaff ? (
          <Remote state={{error, reload: () => setCode({})}} />
        ) : (
          <EmptyState icon="lock" title={t('errors.staff_only')} />
        )}
      </Screen>
    );
  };
  return StaffScreen;
};
