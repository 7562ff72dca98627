async def request_code(server, email="sam@example.com"):
    await server.client.post("/auth/codes", json={"email": email})
    return server.mail.find_code(email.strip().lower())


async def post_code(server, code, email="sam@example.com"):
    return await server.client.post("/auth/sessions", json={"email": email, "code": code})


async def sign_in(server, email="sam@example.com"):
    """Sign in with a mailed code, and return the response body."""
    return (await post_code(server, await request_code(server, email), email)).json()
