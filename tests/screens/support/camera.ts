type Picture = {width: number; height: number; format?: string};

/** The files on the phone, by address. Every one is a picture. */
export const files = new Map<string, Picture>();
export const camera = {isAllowed: true};

let count = 0;

function write(folder: string, picture: Picture): string {
  const uri = `file:///cache/${folder}/${++count}.${picture.format}`;
  files.set(uri, picture);
  return uri;
}

export const picker = {
  requestCameraPermissionsAsync: async () => ({granted: camera.isAllowed}),
  getPendingResultAsync: async () => null,
  launchCameraAsync: async () => ({
    assets: [
      {uri: write('ImagePicker', {width: 4000, height: 3000, format: 'heic'})},
    ],
  }),
};

function edit({width, height}: Picture) {
  return {
    crop: (area: Picture) => edit(area),
    resize: (to: {width: number}) =>
      edit({width: to.width, height: (height * to.width) / width}),
    renderAsync: async () => ({
      width,
      height,
      release() {},
      saveAsync: async ({format}: {format: string}) => ({
        uri: write('ImageManipulator', {width, height, format}),
      }),
    }),
  };
}

export const manipulator = {
  SaveFormat: {JPEG: 'jpeg'},
  ImageManipulator: {
    manipulate: (source: string | Picture) =>
      edit(typeof source === 'string' ? files.get(source)! : source),
  },
};

/** A file or a folder. A folder exists while it holds a file. */
class Entry {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return files.has(this.uri) || this.list().length > 0;
  }

  create() {}

  list(): Entry[] {
    return [...files.keys()]
      .filter(uri => uri.startsWith(`${this.uri}/`))
      .map(uri => new Entry(uri));
  }

  delete() {
    for (const {uri} of [this, ...this.list()]) files.delete(uri);
  }

  move(to: Entry) {
    files.set(to.uri, files.get(this.uri)!);
    this.delete();
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: {document: 'file:///documents', cache: 'file:///cache'},
};
