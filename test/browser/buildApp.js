import { exportWeb } from '../../dev/browser/exportApp';

export default () => exportWeb('dev');
