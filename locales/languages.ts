import { de } from './de/messages';
import { en } from './en/messages';
import { es } from './es/messages';
import { ja } from './ja/messages';

export const languages = { en, es, de, ja };

type KeysOf<Tree> = {
    [Name in keyof Tree & string]: Tree[Name] extends string | { other: string }
        ? Name
        : `${Name}.${KeysOf<Tree[Name]>}`;
}[keyof Tree & string];

export type MessageKey = KeysOf<typeof en>;
