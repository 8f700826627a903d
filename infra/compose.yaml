# Waxwing on one host. docs/operations.md says what to prepare.
name: waxwing

x-api: &api
  build: { context: .., dockerfile: infra/Dockerfile }
  restart: unless-stopped
  init: true
  read_only: true
  env_file: .env
  environment:
    DATABASE_URL: postgres://waxwing:${POSTGRES_PASSWORD:?}@postgres/waxwing
    REDIS_URL: redis://redis
    TRUSTED_PROXIES: &edge-range 172.28.0.0/24
    METRICS_PORT: '9090'
    DRAIN_SECONDS: '20'
    TURN_URLS: turn:${TURN_DOMAIN:?}:3478?transport=udp,turn:${TURN_DOMAIN}:3478?transport=tcp,turns:${TURN_DOMAIN}:5349
  stop_grace_period: 40s
  ulimits: { nofile: 262144 }
  networks: [edge, data]
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_started }

services:
  # Named one by one, so that an upgrade can replace each in turn.
  api-1: *api
  api-2: *api
  api-3: *api

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: waxwing
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # Or a refused row's values, such as an address, would go to the log.
    command: [postgres, -c, log_error_verbosity=terse]
    shm_size: 1gb
    volumes: [postgres:/var/lib/postgresql/data]
    networks: [data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=waxwing]
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: [redis-server, --save, '']
    networks: [data]

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?}
    # IPv4 only: Docker would show every IPv6 caller as one address, with one rate limit.
    ports: ['0.0.0.0:80:80', '0.0.0.0:443:443']
    ulimits: { nofile: 524288 }
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]
    networks: [edge]

  coturn:
    image: coturn/coturn:4.6
    restart: unless-stopped
    network_mode: host
    command:
      - -c
      - /etc/coturn/turnserver.conf
      - --static-auth-secret=${TURN_SECRET:?}
      - --relay-ip=${TURN_IP:?}
      - --allowed-peer-ip=${TURN_IP}
      - --cert=/etc/coturn/fullchain.pem
      - --pkey=/etc/coturn/privkey.pem
    volumes: [./coturn:/etc/coturn:ro]

networks:
  edge:
    ipam:
      config:
        - subnet: *edge-range
  data:
    internal: true

volumes:
  postgres:
  certificates:
