import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { components } from '@/lib/api/schema';
import type { Badge, Course, Lesson, Roleplay } from '@/lib/api/types';

export interface PublishedContent {
  courses: Course[];
  lessons: Lesson[];
  roleplays: Roleplay[];
  badges: Badge[];
  templates: components['schemas']['Template'][];
}

/** All of `content/`, as the API returns it. The server builds it, which takes several seconds. */
export function loadPublishedContent(): PublishedContent {
  const directory = mkdtempSync(path.join(tmpdir(), 'deskspeak-'));
  const file = path.join(directory, 'content.json');
  try {
    execFileSync('node', ['dev/scripts/manage.mjs', 'export_content', '--lang', 'vi', '--output', file], {
      env: process.env,
    });
    return JSON.parse(readFileSync(file, 'utf8')) as PublishedContent;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
