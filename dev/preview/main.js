import { renderWorkbench } from './panel/renderWorkbench';
import { renderPhone } from './renderPhone';
import './phone.css';

const MIN_WORKBENCH_WIDTH = 800;

// The workbench loads this same page in a phone-sized frame, so sheets and dimensions behave as on a phone.
const render = innerWidth >= MIN_WORKBENCH_WIDTH ? renderWorkbench : renderPhone;
render(document.getElementById('root'));
