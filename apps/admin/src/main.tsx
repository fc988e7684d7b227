import './fonts.css';

import { createRoot } from 'react-dom/client';

import { AdminApp } from './AdminApp';

createRoot(document.body.appendChild(document.createElement('div'))).render(<AdminApp />);
