# Build it from the repository's root: docker build --file infra/Dockerfile .

FROM node:24-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY apps/api/package.json apps/api/
COPY apps/backoffice/package.json apps/backoffice/
COPY packages/crypto/package.json packages/crypto/
COPY packages/shared/package.json packages/shared/

# No scripts run, because the root's own only patches the phone app's libraries.
FROM manifests AS build
RUN npm ci --ignore-scripts --workspace @waxwing/api --workspace @waxwing/backoffice
COPY . .
RUN npm run build --workspace @waxwing/api --workspace @waxwing/backoffice

FROM manifests
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080
RUN npm ci --ignore-scripts --omit dev --workspace @waxwing/api && npm cache clean --force
COPY infra/migrations infra/migrations
COPY --from=build /app/apps/api/dist apps/api/dist
COPY --from=build /app/apps/backoffice/dist apps/backoffice/dist
USER node
EXPOSE 8080
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# What npm start runs, with no shell in between to swallow SIGTERM.
CMD ["node", "apps/api/dist/main.js"]
