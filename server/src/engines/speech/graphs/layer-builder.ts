import { GraphBuilder } from './graph-builder.ts';
import type { PublishedModel } from './published-model.ts';

/** Adds layers whose weights are copied from a published model. */
export class LayerBuilder extends GraphBuilder {
  constructor(readonly source: PublishedModel) {
    super();
  }

  copyInitializer(name: string): string {
    return this.addInitializer(this.source.getInitializer(name));
  }

  addLayerNorm(input: string, parameterPrefix: string): string {
    const weight = this.copyInitializer(`${parameterPrefix}.weight`);
    const bias = this.copyInitializer(`${parameterPrefix}.bias`);
    return this.addNode('LayerNormalization', [input, weight, bias]);
  }

  addLinear(input: string, modulePath: string): string {
    return this.addNode('DynamicQuantizeMatMul', [input, ...this.addLinearParameters(modulePath)]);
  }

  protected addLinearParameters(modulePath: string): string[] {
    return this.source.getLinearParameters(modulePath).map((tensor) => this.addInitializer(tensor));
  }
}
