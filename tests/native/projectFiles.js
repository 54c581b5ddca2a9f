import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {DOMParser} from '@xmldom/xmldom';
import plist from 'plist';

const PROJECT_DIRECTORY = join(__dirname, '../..');

// Directories that Gradle, CocoaPods and the IDEs create inside the native projects.
const GENERATED_DIRECTORIES = ['.cxx', '.gradle', '.idea', '.kotlin', 'build', 'Pods'];

// Every path here is relative to the project directory.
export const readBytes = path => readFileSync(join(PROJECT_DIRECTORY, path));

export const readText = path => readBytes(path).toString();

export const readPlist = path => plist.parse(readText(path));

export const readXml = path => new DOMParser().parseFromString(readText(path), 'text/xml');

export const findElements = (node, tagName) => Array.from(node.getElementsByTagName(tagName));

export const listEntryNames = directory => readdirSync(join(PROJECT_DIRECTORY, directory));

export const listFilesRecursively = directory =>
  readdirSync(join(PROJECT_DIRECTORY, directory), {withFileTypes: true})
    .filter(({name}) => !GENERATED_DIRECTORIES.includes(name))
    .flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFilesRecursively(path) : [path];
    });
