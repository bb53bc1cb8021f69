import { onNode } from '../../jest.config.js';

export default onNode('release', { rootDir: '../..' });
