"""The sign-in mail. The texts other than English are model-translated."""

from typing import NamedTuple

from flask_mail import Message

from snugpoint_server.auth.codes import CODE_LIFETIME_MINUTES


class MailTemplate(NamedTuple):
    subject: str
    body: str


TEMPLATES = {
    "en": MailTemplate(
        "Your Snugpoint sign-in code",
        "Enter this code in Snugpoint to sign in:\n\n{code}\n\n"
        "It works once and expires {minutes} minutes after you asked for it.\n"
        "If you didn't ask for a code, you can ignore this email.\n",
    ),
    "de": MailTemplate(
        "Ihr Snugpoint-Anmeldecode",
        "Geben Sie diesen Code in Snugpoint ein, um sich anzumelden:\n\n{code}\n\n"
        "Er gilt einmal und läuft {minutes} Minuten nach der Anforderung ab.\n"
        "Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.\n",
    ),
    "es": MailTemplate(
        "Su código de acceso a Snugpoint",
        "Introduzca este código en Snugpoint para iniciar sesión:\n\n{code}\n\n"
        "Es de un solo uso y caduca {minutes} minutos después de solicitarlo.\n"
        "Si no ha solicitado ningún código, puede ignorar este correo.\n",
    ),
    "fr": MailTemplate(
        "Votre code de connexion Snugpoint",
        "Saisissez ce code dans Snugpoint pour vous connecter :\n\n{code}\n\n"
        "Il est à usage unique et expire {minutes} minutes après votre demande.\n"
        "Si vous n'avez pas demandé de code, vous pouvez ignorer cet e-mail.\n",
    ),
    "zh": MailTemplate(
        "您的 Snugpoint 登录验证码",
        "请在 Snugpoint 中输入以下验证码以登录：\n\n{code}\n\n"
        "验证码仅可使用一次，自申请起 {minutes} 分钟内有效。\n"
        "如果您没有申请验证码，请忽略此邮件。\n",
    ),
}


def create_code_message(email: str, language: str, code: str) -> Message:
    template = TEMPLATES[language]
    body = template.body.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    return Message(
        template.subject,
        recipients=[email],
        body=body,
        extra_headers={"Auto-Submitted": "auto-generated", "Content-Language": language},
    )
