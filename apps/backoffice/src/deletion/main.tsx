import '../without-eval';
import { mount } from '../mount';
import { Deletion } from './Deletion';

mount(<Deletion />);
