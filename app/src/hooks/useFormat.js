import { useSelector } from 'react-redux';
import { selectFormat } from '../store/selectors/basics';

export const useFormat = () => useSelector(selectFormat);
