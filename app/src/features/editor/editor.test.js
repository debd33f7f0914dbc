import {act} from '@testing-library/react-native';
import {openApp, press, screen} from '../../../testing';
import {useSession} from '../../store/session';
import {editorScreens} from '.';

test('a phone has no Editor console, even for staff', async () => {
  await openApp();
  await press('Settings');
  await screen.findByRole('button', {name: 'Sign out'});
  act(() => useSession.setState(({user}) => ({user: {...user, staff: true}})));
  expect(screen.queryByText('Editor console')).toBeNull();
  expect(editorScreens).toEqual([]);
});
