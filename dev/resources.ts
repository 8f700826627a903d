/** Things to close together, the newest first. */
export class Resources {
  readonly #open: { close: () => unknown }[] = [];

  readonly own = <Resource extends { close: () => unknown }>(resource: Resource) => {
    this.#open.unshift(resource);
    return resource;
  };

  async close() {
    for (const resource of this.#open.splice(0)) await resource.close();
  }
}
