import { DOMParser } from '@xmldom/xmldom';

export const parseXml = (text) => new DOMParser().parseFromString(text, 'text/xml');
export const all = (node, name) => Array.from(node.getElementsByTagName(name));
export const textIn = (node, name) => node.getElementsByTagName(name)[0]?.textContent;
export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
