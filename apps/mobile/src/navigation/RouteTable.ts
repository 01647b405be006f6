import type { ComponentType } from 'react';

interface Route<Params> {
  component: ComponentType<{ route: { params: Params } }>;
  /** Opens the screen from `kinrelay://<path>` and from a notification's `linkPath`. */
  path: string;
}

export type RouteTable<ParamList> = { [Name in keyof ParamList]: Route<ParamList[Name]> };
