import { z } from 'zod';
import { type Endpoint, post, readJson } from './endpoint';

export interface Question<Answer> {
  /** Names the schema, which some servers require. */
  name: string;
  schema: z.ZodType<Answer>;
  /** Our own words. Whatever users wrote belongs in `data`. */
  instructions: string;
  data: object;
  jpegs?: readonly Uint8Array[];
}

export interface ChatClient {
  /** Throws a `ModelError` unless the answer fits the schema. */
  ask<Answer>(question: Question<Answer>): Promise<{ answer: Answer; model: string }>;
}

const choice = z.object({ message: z.object({ content: z.string() }) });
const completion = z.object({
  model: z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .catch('unnamed'),
  choices: z.tuple([choice], z.unknown()),
});

const imagePart = (jpeg: Uint8Array): object => ({
  type: 'image_url',
  image_url: { url: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` },
});

/** Speaks the chat-completions protocol that llama.cpp, Ollama and vLLM share. */
export const createChatClient = (endpoint: Endpoint): ChatClient => ({
  async ask({ name, schema, instructions, data, jpegs = [] }) {
    const request = JSON.stringify({
      model: endpoint.model,
      stream: false,
      temperature: 0,
      messages: [
        { role: 'system', content: instructions },
        {
          role: 'user',
          content: [{ type: 'text', text: JSON.stringify(data) }, ...jpegs.map(imagePart)],
        },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name, strict: true, schema: z.toJSONSchema(schema, { io: 'input' }) },
      },
    });
    const reply = await post(endpoint, new Blob([request], { type: 'application/json' }));
    const { model, choices } = readJson(reply, completion);
    return { answer: readJson(choices[0].message.content, schema), model: endpoint.model ?? model };
  },
});
