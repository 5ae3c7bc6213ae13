import express, { type Router } from 'express';
import type { Language } from '../../contracts/language';
import type { ChatMessage } from '../../server/ai/modelClient';
import { LANGUAGE_INSTRUCTIONS, SUMMARY_INSTRUCTION } from '../../server/ai/prompts';

const MAX_EXCERPT_LENGTH = 90;

const SAMPLE_ANSWERS: Record<Language, (excerpt: string) => string> = {
  en: excerpt =>
    `This is a **sample answer** to “${excerpt}”\n\n` +
    '- It came through the Nimbo server from the development model.\n- Set `AI_BASE_URL` to get real answers.',
  es: excerpt =>
    `Esta es una **respuesta de ejemplo** a «${excerpt}»\n\n` +
    '- Llegó desde el modelo de desarrollo a través del servidor de Nimbo.\n' +
    '- Configura `AI_BASE_URL` para obtener respuestas reales.',
};

const SAMPLE_SUMMARIES: Record<Language, (excerpt: string, wordCount: number) => string> = {
  en: (excerpt, wordCount) =>
    `This is a **sample summary** from the development model.\n\n- Words: ${wordCount}\n- It begins: “${excerpt}”`,
  es: (excerpt, wordCount) =>
    `Este es un **resumen de ejemplo** del modelo de desarrollo.\n\n- Palabras: ${wordCount}\n- Empieza así: «${excerpt}»`,
};

function composeSampleReply(messages: ChatMessage[]): string {
  const instructions = messages[0]?.content ?? '';
  const language = instructions.includes(LANGUAGE_INSTRUCTIONS.es) ? 'es' : 'en';
  const words = messages.at(-1)?.content.split(/\s+/) ?? [];
  const characters = [...words.join(' ')];
  const excerpt =
    characters.slice(0, MAX_EXCERPT_LENGTH).join('') + (characters.length > MAX_EXCERPT_LENGTH ? '…' : '');
  const templates = instructions.includes(SUMMARY_INSTRUCTION) ? SAMPLE_SUMMARIES : SAMPLE_ANSWERS;
  return templates[language](excerpt.replace(/[\\`*_[\]<>~]/g, '\\$&'), words.length);
}

/** A chat completions endpoint whose replies say that they are samples. */
export function createFakeModelRouter(): Router {
  return express.Router().post('/v1/chat/completions', express.json({ limit: '1mb' }), (request, response) => {
    const content = composeSampleReply((request.body as { messages: ChatMessage[] }).messages);
    response.json({ choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }] });
  });
}
