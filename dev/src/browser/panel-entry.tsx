import {createRoot} from 'react-dom/client';
import {Workbench} from './panel/workbench';

const dark = window.matchMedia('(prefers-color-scheme: dark)');
const followScheme = () =>
  document.documentElement.classList.toggle('dark', dark.matches);
dark.addEventListener('change', followScheme);
followScheme();

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(<Workbench />);
}
