import {editorScreens} from '../../features/editor';

export const tabs = [];
export const screens = [...editorScreens];
