# The full image, because the street router needs libbsd, which the slim one lacks.
FROM node:20-bookworm AS build
WORKDIR /drumbun
COPY . .
RUN npm ci && npm run build
RUN find . -name node_modules -prune -exec rm -r {} + \
  && npm ci --omit=dev --workspace @drumbun/api \
  && rm -r dev

FROM node:20-bookworm
WORKDIR /drumbun
COPY --from=build /drumbun .
RUN install --directory --owner node /data
USER node
ENV NODE_ENV=production DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD curl --fail --silent "http://localhost:${PORT:-3000}/ready"
CMD ["node", "apps/api/dist/main.js"]
