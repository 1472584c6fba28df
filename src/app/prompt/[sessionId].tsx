export { PromptRoute as default } from '../../features/shell/prompt-route';
