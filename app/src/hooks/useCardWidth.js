import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../constants/theme';

const GUTTERS_AND_PADDING = 64;

/** The room inside a card, known before layout, so that what must fit it is drawn once. */
export const useCardWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTERS_AND_PADDING;
