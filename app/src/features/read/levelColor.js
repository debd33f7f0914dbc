import {colors} from '../../config/theme';

const BANDS = {A: colors.green, B: colors.yellow, C: colors.coral};

export const levelColor = level => BANDS[level[0]];
