import { cpSync } from 'node:fs';
import path from 'node:path';

cpSync(path.join(__dirname, '../media/videos'), path.join(__dirname, 'dist/videos'), { recursive: true });
