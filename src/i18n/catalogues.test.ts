import { describe, expect, it } from 'vitest';

import { cs } from './cs';
import { en } from './en';

const isPlural = (node) => typeof node === 'object' && 'one' in node && 'other' in node;

/** Returns `[path, message]` pairs, where a message is a string or an object of plural forms. */
function listMessages(node, path = '') {
  if (typeof node === 'string' || isPlural(node)) return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, `${path}.${key}`));
}

const listForms = (message) => (isPlural(message) ? Object.values(message) : [message]);
const formatPlaceholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort().join();

const englishMessages = new Map(listMessages(en));
const czechMessages = new Map(listMessages(cs));

function findCzechPaths(isDefective) {
  return [...czechMessages]
    .filter(([path, message]) => isDefective(message, englishMessages.get(path)))
    .map(([path]) => path);
}

describe('Czech catalogue', () => {
  it('has exactly the English keys', () => {
    expect([...czechMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
  });

  it('has no empty message', () => {
    expect(findCzechPaths((message) => listForms(message).includes(''))).toEqual([]);
  });

  it('has the English placeholders in every message', () => {
    const paths = findCzechPaths((message, englishMessage) => {
      const expectedPlaceholders = formatPlaceholders(listForms(englishMessage).join());
      return listForms(message).some((form) => formatPlaceholders(form) !== expectedPlaceholders);
    });

    expect(paths).toEqual([]);
  });

  it('has three forms for every English plural', () => {
    const paths = findCzechPaths(
      (message, englishMessage) =>
        isPlural(englishMessage) && !(message.one && message.few && message.other),
    );

    expect(paths).toEqual([]);
  });
});
