import { parseArticleBlocks } from '../../domain/articleBlocks';
import { t } from '../../localization/i18n';

function formatSection(heading, lines) {
  return lines.length > 0 ? [heading, ...lines].join('\n') : null;
}

/** Returns the whole idea as plain text, so that its recipient does not need the app to read it. */
export function formatIdeaText(idea, habitTitlesById) {
  const duration = t('ideas.detail.duration', { count: idea.durationMinutes });
  const materialLines = idea.materials.map(material => `• ${material}`);
  const stepLines = idea.steps.map((step, index) => `${index + 1}. ${step}`);
  const habitLines = idea.habitIds.map(habitId => `• ${habitTitlesById[habitId]}`);
  const sourceLines = [idea.source.name, idea.source.url].filter(Boolean);

  const sections = [
    formatSection(idea.title, [`${idea.setting} · ${idea.audience} · ${duration}`]),
    ...parseArticleBlocks(idea.body).map(block => block.text),
    formatSection(t('ideas.detail.materials'), materialLines),
    formatSection(t('ideas.detail.steps'), stepLines),
    formatSection(t('ideas.detail.habits'), habitLines),
    formatSection(t('ideas.source.title'), sourceLines),
  ];
  return sections.filter(Boolean).join('\n\n');
}
