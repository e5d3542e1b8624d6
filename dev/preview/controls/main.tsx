import {createRoot} from 'react-dom/client';
import {applyThemeVariables} from '../applyThemeVariables';
import './controls.css';
import {PreviewPage} from './PreviewPage';

applyThemeVariables();
createRoot(document.getElementById('root')!).render(<PreviewPage />);
