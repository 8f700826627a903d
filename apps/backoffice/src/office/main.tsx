import '../without-eval';
import { mount } from '../mount';
import { Office } from './Office';

mount(<Office />);
