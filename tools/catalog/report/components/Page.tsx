import { kebabCase } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ReactNode } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/lib/theme/colors';

import { Icon } from './Icon';
import { getProjectPath } from '../../projectPaths';
import { formatNumber } from '../../text';
import type { ReportSection } from '../types';

/** The page runs no script and requests nothing. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

interface PageProps {
  title: string;
  subtitle: string;
  sections: ReportSection[];
  /** The summary above the sections. */
  children: ReactNode;
}

function formatColorRule(colors: Colors): string {
  const declarations = Object.entries(colors).map(
    ([name, color]) => `--${kebabCase(name)}:${color}`,
  );
  return `:root{${declarations.join(';')}}`;
}

function createStyleSheet(): string {
  return [
    formatColorRule(LIGHT_COLORS),
    `@media screen and (prefers-color-scheme:dark){${formatColorRule(DARK_COLORS)}}`,
    readFileSync(path.join(__dirname, '../report.css'), 'utf8'),
  ].join('\n');
}

function SectionLink({ title, attentionCount = 0 }: ReportSection): ReactNode {
  return (
    <a href={`#${kebabCase(title)}`}>
      {title}
      {attentionCount > 0 && (
        <span className="pill warning">{formatNumber(attentionCount)}</span>
      )}
    </a>
  );
}

function SectionCard({
  title,
  iconPath,
  attentionCount,
  content,
}: ReportSection): ReactNode {
  return (
    <section className="card" id={kebabCase(title)}>
      <h2>
        <span className={`tile ${attentionCount ? 'warning' : 'primary'}`}>
          <Icon path={iconPath} />
        </span>
        {title}
      </h2>
      {content}
    </section>
  );
}

export function Page({
  title,
  subtitle,
  sections,
  children,
}: PageProps): ReactNode {
  const logo = readFileSync(getProjectPath('assets/images/logo.svg'), 'base64');
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          httpEquiv="Content-Security-Policy"
          content={CONTENT_SECURITY_POLICY}
        />
        <title>{`Candil: ${title}`}</title>
        <style>{createStyleSheet()}</style>
      </head>
      <body>
        <header>
          <img src={`data:image/svg+xml;base64,${logo}`} alt="" />
          <div>
            <h1>{title}</h1>
            {subtitle}
          </div>
        </header>
        <main>
          {children}
          {sections.length > 1 && (
            <nav aria-label="Sections">
              {sections.map((section) => (
                <SectionLink key={section.title} {...section} />
              ))}
            </nav>
          )}
          {sections.map((section) => (
            <SectionCard key={section.title} {...section} />
          ))}
        </main>
      </body>
    </html>
  );
}
