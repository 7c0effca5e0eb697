export const scenes = [{ name: 'home-empty' }, { name: 'home', parameters: { fixture: 'sample' } }];
